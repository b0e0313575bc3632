<resources>
    <color name="brand">#0B6A8F</color>
    <color name="page_background">#F8FAFC</color>
</resources>
