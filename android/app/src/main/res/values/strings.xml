<resources>
    <string name="app_name">Sanpoint</string>
    <string name="health_rationale_title">How Sanpoint uses your health data</string>
    <string name="health_rationale_message">Sanpoint reads only your steps and distance, also while the app is closed. It sends each day’s totals to your municipality’s program to award points and to show your graphs and rank. It writes nothing to Health Connect, and never sells your data or uses it for advertising. Deleting your account in More removes the data. The full privacy notice is in More.</string>
</resources>
