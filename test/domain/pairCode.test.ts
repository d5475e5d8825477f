import { isLocalAddress } from '../../src/domain/pairCode';

test.each(['10.0.0.5', '172.16.0.1', '172.31.255.254', '192.168.1.23', '169.254.3.4', '127.0.0.1'])(
  '%s is a local address',
  (ipAddress) => {
    expect(isLocalAddress(ipAddress)).toBe(true);
  },
);

test.each(['203.0.113.9', '172.15.0.1', '172.32.0.1', '0.0.0.0', '10.example.com', '::1', ''])(
  '"%s" is not a local address',
  (ipAddress) => {
    expect(isLocalAddress(ipAddress)).toBe(false);
  },
);
