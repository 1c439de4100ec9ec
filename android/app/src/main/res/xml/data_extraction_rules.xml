<data-extraction-rules>
    <!-- allowBackup does not cover phone-to-phone copies. A copied token cannot be decrypted. -->
    <device-transfer>
        <exclude domain="root" />
        <exclude domain="file" />
        <exclude domain="database" />
        <exclude domain="sharedpref" />
    </device-transfer>
</data-extraction-rules>
