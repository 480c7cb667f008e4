<resources>
    <color name="launch_background">#0F3B3B</color>
    <color name="primary">#5ED4D4</color>
    <color name="root_background">#0C1717</color>
</resources>
