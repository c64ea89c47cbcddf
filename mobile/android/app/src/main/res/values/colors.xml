<resources>
  <color name="ground">#060607</color>
  <color name="gold">#FFC61A</color>
</resources>
