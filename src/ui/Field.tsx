import type { ReactNode, Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useColours } from "@/preferences/theme";
import { REGULAR } from "./fonts";
import { RADIUS, themedStyles } from "./styles";
import { Text } from "./Text";

type Props = TextInputProps & {
  label: string;
  /** A search box shows its label inside, as the placeholder. */
  search?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
};

export function Field({ label, search = false, hint, error, ...input }: Props): ReactNode {
  const theme = useColours();
  const styles = useThemedStyles();
  return (
    <View style={styles.field}>
      {!search && <Text variant="label">{label}</Text>}
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.textMuted}
        keyboardAppearance={theme.dark ? "dark" : "light"}
        {...(search && { placeholder: label, inputMode: "search", autoCorrect: false })}
        {...input}
        style={[styles.input, input.multiline && styles.tall, Boolean(error) && styles.wrong]}
      />
      {error ? (
        <Text role="alert" variant="label" colour="danger">
          {error}
        </Text>
      ) : (
        Boolean(hint) && <Text variant="detail">{hint}</Text>
      )}
    </View>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    padding: 12,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: theme.track,
    backgroundColor: theme.card,
    color: theme.text,
    fontFamily: REGULAR,
    fontSize: 17,
  },
  tall: { minHeight: 104, textAlignVertical: "top" },
  wrong: { borderColor: theme.danger },
}));
