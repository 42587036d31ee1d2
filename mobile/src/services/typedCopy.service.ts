interface TypedCopy {
  read(key: string): string | undefined;
  write(key: string, json: string, deviceId: string | null): void;
  forget(isGone: (deviceId: string | null) => boolean): void;
}

/** Only a browser needs one. A phone's app is not torn down within a moment of a tap. */
export const typedCopy: TypedCopy = {
  read: () => undefined,
  write() {},
  forget() {},
};
