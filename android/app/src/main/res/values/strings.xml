<resources>
    <string name="app_name">Stezhka</string>
    <!-- Names the channel that Firebase makes, which is otherwise "Miscellaneous". -->
    <string name="fcm_fallback_notification_channel_label">Reminders</string>
</resources>
