use std::{net::IpAddr, sync::LazyLock};

use ipnet::IpNet;

/// The special-purpose ranges of the IANA registries.
const RESERVED_RANGES: [&str; 22] = [
    "0.0.0.0/8",       // This network
    "10.0.0.0/8",      // Private
    "100.64.0.0/10",   // Carrier-grade NAT
    "127.0.0.0/8",     // Loopback
    "169.254.0.0/16",  // Link-local
    "172.16.0.0/12",   // Private
    "192.0.0.0/24",    // Protocol assignments
    "192.0.2.0/24",    // Documentation
    "192.88.99.0/24",  // 6to4 relays
    "192.168.0.0/16",  // Private
    "198.18.0.0/15",   // Benchmarking
    "198.51.100.0/24", // Documentation
    "203.0.113.0/24",  // Documentation
    "224.0.0.0/4",     // Multicast
    "240.0.0.0/4",     // Reserved and broadcast
    "::/3",            // Loopback, and IPv4 in mapped, compatible and NAT64 form
    "2001::/23",       // Protocol assignments, including Teredo
    "2001:db8::/32",   // Documentation
    "2002::/16",       // 6to4
    "3fff::/20",       // Documentation
    "4000::/2",        // Unassigned
    "8000::/1",        // Unique local, link-local and multicast
];

static RESERVED_NETWORKS: LazyLock<[IpNet; RESERVED_RANGES.len()]> = LazyLock::new(|| {
    RESERVED_RANGES.map(|range| range.parse().expect("a reserved range is in CIDR notation"))
});

pub fn is_public_address(address: IpAddr) -> bool {
    !RESERVED_NETWORKS
        .iter()
        .any(|network| network.contains(&address))
}

#[cfg(test)]
mod tests {
    use super::is_public_address;

    #[track_caller]
    fn assert_classification(addresses: &[&str], expected_is_public: bool) {
        for address in addresses {
            let is_public = is_public_address(address.parse().unwrap());
            assert_eq!(is_public, expected_is_public, "{address}");
        }
    }

    #[test]
    fn private_addresses_are_not_public() {
        let addresses = [
            "10.1.2.3",
            "172.31.0.1",
            "192.168.1.1",
            "100.64.0.1",
            "fd00::1",
        ];
        assert_classification(&addresses, false);
    }

    #[test]
    fn loopback_and_unspecified_addresses_are_not_public() {
        assert_classification(&["127.0.0.1", "127.9.9.9", "0.0.0.0", "::1", "::"], false);
    }

    #[test]
    fn link_local_addresses_are_not_public() {
        assert_classification(&["169.254.0.1", "169.254.255.255", "fe80::1"], false);
    }

    #[test]
    fn ipv6_addresses_that_embed_ipv4_are_not_public() {
        let addresses = [
            "::ffff:10.0.0.1",
            "::10.0.0.1",
            "64:ff9b::10.0.0.1",
            "2002:a00:1::",
            "2001:0:a00:1::",
        ];
        assert_classification(&addresses, false);
    }

    #[test]
    fn addresses_adjacent_to_reserved_ranges_are_public() {
        assert_classification(&["11.0.0.0", "172.32.0.0", "2003::1"], true);
    }
}
