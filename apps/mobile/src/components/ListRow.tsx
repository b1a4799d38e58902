import type React from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { GUTTER, useColors } from "../theme";
import { Icon } from "./Icon";
import { Fill, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props extends React.PropsWithChildren {
    title: string;
    hint?: string;
    leading?: React.ReactNode;
    /** An amount or a split, beside the title. */
    figure?: string;
    figureColor?: string;
    onPress?: () => void;
    testID?: string;
}

export const ListRow: React.FC<Props> = ({ title, hint, leading, figure, figureColor, onPress, testID, children }) => {
    const colors = useColors();
    // With no figure the row is a plain link to somewhere, named by its title alone.
    const isLink = onPress !== undefined && figure === undefined;
    return (
        <Touchable
            onPress={onPress}
            aria-label={isLink ? title : undefined}
            testID={testID}
            style={[styles.row, styles.padded]}
        >
            {leading}
            <Fill>
                <Row spread>
                    <Text kind="strong" numberOfLines={2}>
                        {title}
                    </Text>
                    {figure !== undefined && (
                        <Text kind="strong" figure color={figureColor}>
                            {figure}
                        </Text>
                    )}
                </Row>
                {hint !== undefined && <Text kind="hint">{hint}</Text>}
                {children}
            </Fill>
            {isLink && <Icon name="forward" color={colors.outline} size={20} />}
        </Touchable>
    );
};

interface SwitchProps extends Pick<Props, "title" | "hint" | "leading"> {
    value: boolean;
    onChange: (value: boolean) => void;
    padded?: boolean;
}

/** The whole row is the switch, so that it is easy to hit. */
export const SwitchRow: React.FC<SwitchProps> = ({ title, hint, leading, value, onChange, padded }) => (
    <Touchable
        role="switch"
        aria-label={title}
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={[styles.row, padded && styles.padded]}
    >
        {leading}
        <Fill>
            <Text kind="strong">{title}</Text>
            {hint !== undefined && <Text kind="hint">{hint}</Text>}
        </Fill>
        <View aria-hidden style={styles.drawingOnly} {...{ inert: true }}>
            <Switch value={value} />
        </View>
    </Touchable>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: 12 },
    padded: { paddingHorizontal: GUTTER, paddingVertical: 10 },
    drawingOnly: { pointerEvents: "none" },
});
