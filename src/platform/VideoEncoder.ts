export interface VideoEncodingOptions {
  maxSidePixels: number;
  /** Aborting it rejects the job. */
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Both methods write a new file and resolve with its path. */
export interface VideoEncoder {
  /** Writes H.264 in MP4, without the location. Only one job may run at a time. */
  encode(path: string, options: VideoEncodingOptions): Promise<string>;
  /** Writes the first frame as a JPEG. */
  createThumbnail(path: string): Promise<string>;
}
