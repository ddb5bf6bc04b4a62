import type { ReactNode } from "react";
import { WebView } from "react-native-webview";
import { SERVER_URL } from "@/lib/api/address";
import { usePalette } from "@/lib/theme";

export interface ConsentFrameProps {
  url: string;
  title: string;
  onLoad: () => void;
  onError: () => void;
}

/** A page on our own origin, with no scripts and no way to leave it. */
export function ConsentFrame({ url, title, onLoad, onError }: ConsentFrameProps): ReactNode {
  return (
    <WebView
      aria-label={title}
      source={{ uri: url }}
      // An address outside this list would be opened in the browser without asking the check below.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={(request) => request.url.startsWith(`${SERVER_URL}/`)}
      setSupportMultipleWindows={false}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      incognito
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      style={{ backgroundColor: usePalette().page }}
    />
  );
}
