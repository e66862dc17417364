import { Capacitor } from '@capacitor/core';
import { Purchases as plugin } from '@revenuecat/purchases-capacitor';
import type { Purchases } from '@/interfaces/purchases';

export const purchases: Purchases = plugin;

export const apiKey =
  Capacitor.getPlatform() === 'ios'
    ? import.meta.env.VITE_REVENUECAT_APPLE_KEY
    : import.meta.env.VITE_REVENUECAT_GOOGLE_KEY;
