<resources>
    <string name="app_name">Laylak</string>
</resources>
