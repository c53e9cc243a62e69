<resources>
  <string name="app_name">Offline Party</string>
</resources>