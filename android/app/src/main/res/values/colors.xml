<resources>
  <color name="splashscreen_background">#ff492f</color>
  <color name="iconBackground">#ff492f</color>
  <color name="colorPrimary">#ff492f</color>
  <color name="activityBackground">#191613</color>
</resources>