import { changeNetwork } from '../../test/native/fakes/netinfo';
import { phone } from '../../test/native/fakes/phone';
import { createConnectivity } from './connectivity.adapter';

function subscribeListener() {
  const connectivity = createConnectivity('https://fleet.example');
  const listener = jest.fn();
  const unsubscribe = connectivity.subscribe(listener);
  listener.mockClear();
  return { connectivity, listener, unsubscribe };
}

it('sends the reachability probe to the fleet server', () => {
  createConnectivity('https://fleet.example/api');
  expect(phone.reachabilityUrl).toBe('https://fleet.example/api/health');
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: undefined }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as %s', (network, expected) => {
  const { listener } = subscribeListener();
  changeNetwork(network);
  expect(listener).toHaveBeenCalledWith(expected);
});

it('reports a missed change on refresh', () => {
  const { connectivity, listener } = subscribeListener();
  phone.network = { isConnected: false };
  connectivity.refreshState();
  expect(listener).toHaveBeenCalledWith(false);
});

it('stops reporting after unsubscribe', () => {
  const { listener, unsubscribe } = subscribeListener();
  unsubscribe();
  changeNetwork({ isConnected: false });
  expect(listener).not.toHaveBeenCalled();
});
