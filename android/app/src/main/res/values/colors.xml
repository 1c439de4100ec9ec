<resources>
    <color name="launch_background">#ABEBEB</color>
    <color name="accent">#0068C9</color>
</resources>
