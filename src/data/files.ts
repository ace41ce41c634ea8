/** A file on its way to the share sheet. */
export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

/** A file chosen in the system picker. Its size is known before any of it is read. */
export interface PickedFile {
  name: string;
  size: number;
  bytes: () => Promise<Uint8Array>;
}
