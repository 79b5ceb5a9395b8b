import { create } from 'zustand';

const small = { width: 320, height: 568, top: 20, bottom: 0 };
const medium = { width: 390, height: 844, top: 47, bottom: 34 };
const large = { width: 430, height: 932, top: 59, bottom: 34 };

/** Displays in points, with the heights of their status bar and home bar. */
export const PHONE_SIZES = [small, medium, large];

export const usePhoneSize = create(() => medium);
