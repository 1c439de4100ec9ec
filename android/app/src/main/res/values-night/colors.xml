<resources>
    <color name="launch_background">#1B1E24</color>
    <color name="accent">#5DBFFF</color>
</resources>
