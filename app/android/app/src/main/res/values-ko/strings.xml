<resources>
  <string name="app_name">오프라인 파티</string>
</resources>
