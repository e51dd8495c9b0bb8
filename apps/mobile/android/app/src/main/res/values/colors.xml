<resources>
    <color name="midnight">#0A0E1A</color>
    <color name="emerald">#34D399</color>
</resources>
