export interface CaptureRequest {
  /** The instance of a mounted view. */
  readonly view: object;
  readonly widthPx: number;
  readonly heightPx: number;
}

export interface ViewCapturer {
  /** Resolves to the URI of a temporary PNG file of exactly the requested size. */
  captureView(request: CaptureRequest): Promise<string>;
}

export interface HistoryServices {
  readonly viewCapturer: ViewCapturer;
}
