<resources>
  <string name="app_name">Kimari</string>
</resources>
