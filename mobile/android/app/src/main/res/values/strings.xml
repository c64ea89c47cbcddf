<resources>
  <string name="app_name">FirstFans</string>
  <string name="next_promo_widget_name">Next promo</string>
  <string name="next_promo_widget_description">The next giveaway or theme night for your teams.</string>
  <string name="week_widget_name">Your week</string>
  <string name="week_widget_description">Promos for your teams over the next seven days.</string>
</resources>
