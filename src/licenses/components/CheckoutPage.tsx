import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import { EmptyState } from "@/ui/EmptyState";
import { Pending } from "@/ui/Pending";
import { themedStyles } from "@/ui/styles";
import { mayLoadInCheckout } from "../checkout";

type Props = { url: string; onNavigate: (url: string) => void };

/** The authority's own pages. No script is put into them, so the app cannot see card data. */
export function CheckoutPage({ url, onNavigate }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles();
  const page = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);

  useEffect(() => {
    if (!canGoBack) return;
    const backButton = BackHandler.addEventListener("hardwareBackPress", () => {
      page.current?.goBack();
      return true;
    });
    return () => backButton.remove();
  }, [canGoBack]);

  const retry = { label: t("common.retry"), onPress: () => page.current?.reload() };
  return (
    <WebView
      ref={page}
      source={{ uri: url }}
      // An address outside this list would go to the operating system before our rule saw it.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={(request) => mayLoadInCheckout(request.url)}
      // Otherwise Android opens a bank's pop-up outside the checkout, without its form data.
      setSupportMultipleWindows={false}
      javaScriptCanOpenWindowsAutomatically
      allowsBackForwardNavigationGestures
      onNavigationStateChange={(state) => {
        setCanGoBack(state.canGoBack);
        if (state.url.startsWith("https://")) onNavigate(state.url);
      }}
      startInLoadingState
      renderLoading={() => (
        <View style={styles.cover}>
          <Pending />
        </View>
      )}
      renderError={() => (
        <View style={styles.cover}>
          <EmptyState icon="cloud-offline" text={t("licenses.pageFailed")} action={retry} />
        </View>
      )}
    />
  );
}

const useThemedStyles = themedStyles((theme) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: theme.sheet },
}));
