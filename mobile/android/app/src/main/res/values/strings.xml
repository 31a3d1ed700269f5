<resources>
    <string name="app_name">Beatline</string>
</resources>
