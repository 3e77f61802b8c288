import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Species } from "@/ocean/api/content";
import { Text } from "@/ui/Text";
import { pictureUrl } from "../pictures";
import { Silhouette } from "./Silhouette";

type Props = { fish: Species; size: "thumbnail" | "large" };

/** The editor's picture once it has loaded, and the drawing until then or without one. */
export function SpeciesPicture({ fish, size }: Props): ReactNode {
  const { t } = useTranslation();
  const { drawing, bodyShape, commonName } = fish;
  const imageUrl = pictureUrl(fish);
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const drawn = loadedUrl !== imageUrl;
  return (
    <View aria-hidden={size === "thumbnail"}>
      <View style={styles[size]}>
        {drawn && <Silhouette shape={drawing ?? bodyShape} />}
        {imageUrl !== "" && (
          <Image
            source={imageUrl}
            accessibilityLabel={commonName}
            contentFit="contain"
            onLoad={() => setLoadedUrl(imageUrl)}
            style={[StyleSheet.absoluteFill, drawn && styles.unseen]}
          />
        )}
      </View>
      {drawn && size === "large" && (
        <Text variant="detail" style={styles.caption}>
          {t("species.illustrative")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 84, height: 42 },
  large: { height: 140 },
  unseen: { opacity: 0 },
  caption: { textAlign: "center" },
});
