import type { Device } from '../plugin';

export function network(device: Device) {
  const status = () => ({ connected: device.isOnline, connectionType: device.isOnline ? 'cellular' : 'none' });
  return {
    name: 'Network',
    methods: { getStatus: status },

    /** Also cuts the page's own requests, CapacitorHttp and any page that the in-app browser opens. */
    async setAirplaneMode(isOn: boolean) {
      // First, so that an app that is told it is online can reach its server.
      await device.page.context().setOffline(isOn);
      device.isOnline = !isOn;
      await device.bridge.emit('Network', 'networkStatusChange', status());
    },
  };
}
