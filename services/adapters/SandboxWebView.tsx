import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";

import type { PageViewProps } from "./createSandbox";

interface SandboxWebViewProps extends PageViewProps {
  pageUri: string;
}

/** `file://` in a release build, and Metro's address in development. */
const getOrigin = (url: string) => url.split("/", 3).join("/");

export function SandboxWebView({ endpoint, pageUri }: SandboxWebViewProps) {
  const webView = useRef<WebView>(null);

  return (
    <View aria-hidden style={styles.container}>
      <WebView
        ref={webView}
        source={{ uri: pageUri }}
        // A URL outside this list would be opened in Safari, not refused.
        originWhitelist={["*"]}
        onShouldStartLoadWithRequest={({ url }) => getOrigin(url) === getOrigin(pageUri)}
        onMessage={({ nativeEvent }) =>
          endpoint.receiveMessage(nativeEvent.data, (data) => webView.current?.postMessage(data))
        }
        onContentProcessDidTerminate={endpoint.reportTermination}
        onError={endpoint.reportTermination}
        onHttpError={endpoint.reportTermination}
        incognito
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS suspends a web view that is hidden or has no size.
  container: { position: "absolute", width: 1, height: 1, opacity: 0.01, pointerEvents: "none" },
});
