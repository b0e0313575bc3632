<resources>
    <string name="app_name">Vanround</string>
</resources>
