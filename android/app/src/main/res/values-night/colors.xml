<resources>
  <color name="splashscreen_background">#191613</color>
</resources>