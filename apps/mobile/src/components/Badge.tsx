import { defaultKeyOf } from "@couple-expenses/core";
import type { Category, PersonId } from "@couple-expenses/types";
import type React from "react";
import { StyleSheet, View } from "react-native";
import { CATEGORY_COLORS, ON_CATEGORY_COLOR, personTint, useColors } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const SIZE = 40;

interface Props {
    icon: IconName;
    color?: string;
    fill?: string;
    size?: number;
}

export const Badge: React.FC<Props> = ({ icon, color, fill, size = SIZE }) => {
    const colors = useColors();
    return (
        <View
            style={[
                styles.centred,
                {
                    width: size,
                    height: size,
                    borderRadius: 0.3 * size,
                    backgroundColor: fill ?? colors.primaryContainer,
                },
            ]}
        >
            <Icon name={icon} color={color ?? colors.onPrimaryContainer} size={size / 2} />
        </View>
    );
};

export const CategoryBadge: React.FC<{ category: Category | undefined; size?: number }> = ({ category, size }) => (
    <Badge
        icon={(category && defaultKeyOf(category.id)) ?? "category"}
        color={ON_CATEGORY_COLOR}
        fill={category?.color ?? CATEGORY_COLORS.grey}
        size={size}
    />
);

export const PersonBadge: React.FC<{ id: PersonId; name: string; size?: number }> = ({ id, name, size = SIZE }) => {
    const tint = personTint(useColors(), id);
    return (
        <View
            aria-hidden
            style={[styles.centred, { width: size, height: size, borderRadius: size, backgroundColor: tint.text }]}
        >
            <Text
                kind="strong"
                allowFontScaling={false}
                color={tint.fill}
                style={{ fontSize: 0.45 * size, lineHeight: size }}
            >
                {Array.from(name)[0]?.toUpperCase()}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({ centred: { alignItems: "center", justifyContent: "center" } });
