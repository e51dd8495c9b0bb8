<resources>
    <string name="app_name">स्मार्ट गैस मीटर</string>
</resources>
