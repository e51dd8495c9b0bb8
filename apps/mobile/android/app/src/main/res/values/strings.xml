<resources>
    <string name="app_name">Smart Gas Meter</string>
</resources>
