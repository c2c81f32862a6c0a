use std::{
    convert::Infallible,
    fmt,
    future::{Ready, ready},
    net::{IpAddr, Ipv4Addr},
};

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header::X_FORWARDED_FOR};
use ipnet::IpNet;

use super::state::AppState;

/// One subscriber controls a whole IPv6 network of this size.
const IPV6_SUBSCRIBER_PREFIX_LENGTH: u8 = 64;

/// The client's network address, as a rate limit key.
#[derive(Clone, Copy)]
pub struct ClientAddress(IpAddr);

impl FromRequest for ClientAddress {
    type Error = Infallible;
    type Future = Ready<Result<Self, Infallible>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let trusted_proxies = &AppState::from_request(request).config.trusted_proxies;
        let mut forwarded_addresses: Vec<&str> = request
            .headers()
            .get_all(X_FORWARDED_FOR)
            .flat_map(|value| value.to_str().unwrap_or_default().split(','))
            .collect();
        let mut address = request
            .peer_addr()
            .map_or(Ipv4Addr::UNSPECIFIED.into(), |peer| {
                peer.ip().to_canonical()
            });

        // Each trusted proxy appends its peer. Entries further left come from the client.
        while trusted_proxies
            .iter()
            .any(|network| network.contains(&address))
            && let Some(Ok(peer)) = forwarded_addresses.pop().map(|text| text.trim().parse())
        {
            address = IpAddr::to_canonical(&peer);
        }
        ready(Ok(Self(address)))
    }
}

impl fmt::Display for ClientAddress {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match self.0 {
            IpAddr::V4(address) => address.fmt(formatter),
            address => IpNet::new_assert(address, IPV6_SUBSCRIBER_PREFIX_LENGTH)
                .trunc()
                .fmt(formatter),
        }
    }
}
