<resources>
    <color name="icon_background">#FFFFFF</color>
    <color name="launch_background">#087475</color>
    <color name="primary">#087475</color>
    <color name="root_background">#F2F5F5</color>
</resources>
