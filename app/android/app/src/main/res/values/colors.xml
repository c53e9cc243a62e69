<resources>
  <color name="brand">#2C3D5B</color>
</resources>
