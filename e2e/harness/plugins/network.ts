import type { Device } from '../plugin';

export function network(device: Device) {
  const status = () => ({ connected: device.isOnline, connectionType: device.isOnline ? 'cellular' : 'none' });
  return {
    name: 'Network',
    methods: { getStatus: status },

    /** Also cuts the page's own requests, CapacitorHttp and any page that the in-app browser opens. */
    async setAirplaneMode(isOn: boolean) {
      device.isOnline = !isOn;
      await device.page.context().setOffline(isOn);
      await device.bridge.emit('Network', 'networkStatusChange', status());
    },
  };
}
