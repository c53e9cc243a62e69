<resources>
  <!-- Android 12 and later draw the splash themselves, from the launcher icon. -->
  <style name="Theme.App.SplashScreen" parent="AppTheme">
    <item name="android:windowSplashScreenBackground">@color/brand</item>
  </style>
</resources>
