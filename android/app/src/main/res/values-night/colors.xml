<resources>
    <color name="page_background">#0B1220</color>
</resources>
