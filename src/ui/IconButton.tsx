import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ColourRole } from "@/preferences/theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  colour?: ColourRole;
  disabled?: boolean;
};

export function IconButton({ icon, label, colour, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.centred} {...props}>
      <Icon name={icon} colour={colour} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: "center", justifyContent: "center" } });
