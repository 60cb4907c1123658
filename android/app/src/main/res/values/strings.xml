<resources>
    <string name="app_name">Neven</string>
</resources>
