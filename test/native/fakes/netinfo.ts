import { phone } from './phone';

export function changeNetwork(network: object) {
  phone.network = network;
  phone.events.emit('network', network);
}

export default {
  configure({ reachabilityUrl = phone.reachabilityUrl }) {
    phone.reachabilityUrl = reachabilityUrl;
    phone.events.removeAllListeners('network');
  },
  addEventListener(listener: (network: object) => void) {
    phone.events.on('network', listener);
    listener(phone.network);
    return () => phone.events.off('network', listener);
  },
  refresh: async () => changeNetwork(phone.network),
};
