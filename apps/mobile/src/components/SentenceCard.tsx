import { positionOf } from "@couple-expenses/core";
import type React from "react";
import { useMeId } from "../hooks/store";
import { positionTint, useColors } from "../theme";
import { Card, Column } from "./Layout";
import { Text } from "./Text";

interface Props {
    sentence: string;
    /** A's position, which decides the colour. */
    cents: number;
    caption: string;
}

export const SentenceCard: React.FC<Props> = ({ sentence, cents, caption }) => {
    const tint = positionTint(useColors(), positionOf(useMeId(), cents));
    return (
        <Card padded style={{ backgroundColor: tint.fill }}>
            <Column gap={4}>
                <Text kind="headline" color={tint.text} aria-live="polite">
                    {sentence}
                </Text>
                <Text kind="hint">{caption}</Text>
            </Column>
        </Card>
    );
};
