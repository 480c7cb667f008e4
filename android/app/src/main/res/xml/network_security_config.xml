<network-security-config>
    <base-config cleartextTrafficPermitted="false" />

    <!-- The glasses serve their videos over HTTP on their own hotspot. -->
    <domain-config cleartextTrafficPermitted="true">
        <domain includeSubdomains="false">192.168.43.1</domain>
    </domain-config>
</network-security-config>
