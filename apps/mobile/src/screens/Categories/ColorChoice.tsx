import { t } from "@couple-expenses/translations";
import type React from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Layout";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { CATEGORY_COLORS, ON_CATEGORY_COLOR } from "../../theme";

const NAMES = Object.keys(CATEGORY_COLORS) as (keyof typeof CATEGORY_COLORS)[];

export const ColorChoice: React.FC<{ value: string; onChange: (color: string) => void }> = ({ value, onChange }) => (
    <View>
        <Text kind="hint">{t("categories.colour")}</Text>
        <Row wrap gap={0} role="radiogroup" aria-label={t("categories.colour")}>
            {NAMES.map((name) => {
                const color = CATEGORY_COLORS[name];
                return (
                    <Touchable
                        key={name}
                        role="radio"
                        aria-label={t(`colour.${name}`)}
                        aria-checked={color === value}
                        onPress={() => onChange(color)}
                        style={styles.target}
                    >
                        <View style={[styles.swatch, { backgroundColor: color }]}>
                            {color === value && <Icon name="check" color={ON_CATEGORY_COLOR} />}
                        </View>
                    </Touchable>
                );
            })}
        </Row>
    </View>
);

const styles = StyleSheet.create({
    target: { width: "20%", alignItems: "center" },
    swatch: { width: 36, height: 36, alignItems: "center", justifyContent: "center", borderRadius: 12 },
});
