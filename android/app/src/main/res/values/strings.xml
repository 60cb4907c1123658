<resources>
    <string name="app_name">Невен</string>
</resources>
