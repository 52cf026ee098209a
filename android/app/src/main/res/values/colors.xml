<resources>
    <color name="background">#151A14</color>
    <color name="primary">#F2C230</color>
</resources>
