<resources>
    <!-- The values of src/shared/theme/colors.ts. -->
    <color name="page">#F7F6FB</color>
    <color name="blue">#1266B8</color>
    <color name="violet">#6F42C8</color>
</resources>
