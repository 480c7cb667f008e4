<resources>
    <string name="app_name">Stepwright</string>
</resources>
