import { createElement, useImperativeHandle } from 'react';

/** The imperative calls that the app made. */
export const nativeCommands = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  redraw: jest.fn(),
};

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => nativeCommands);
  return createElement('MapView', { ...props, testID: 'google-map' });
}

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => nativeCommands);
  return createElement('Marker', { ...props, testID: 'marker' });
}

export const Polyline = 'Polyline';
export const Circle = 'Circle';
export const PROVIDER_GOOGLE = 'google';
