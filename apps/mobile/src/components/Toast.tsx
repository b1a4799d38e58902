import { t } from "@couple-expenses/translations";
import { createContext, use, useCallback, useEffect, useState } from "react";
import type React from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { describeFailure } from "../failures";
import { GUTTER, TOUCH_TARGET, useColors } from "../theme";
import { Fill, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SHOWN_MS = 8000;
/** Above the tab bar and Home's main button. */
const CLEARANCE = 136;

type Undo = () => Promise<unknown>;
type Toast = (message: string, undo?: Undo) => void;

const ToastContext = createContext<Toast>(() => {});
const HideContext = createContext<() => void>(() => {});

export const useToast = (): Toast => use(ToastContext);

/** For a form that is about to open, whose fields the toast would cover. */
export const useHideToast = (): (() => void) => use(HideContext);

export const ToastHost: React.FC<React.PropsWithChildren> = ({ children }) => {
    const colors = useColors();
    const bottom = useSafeAreaInsets().bottom + CLEARANCE;
    const [shown, setShown] = useState<{ message: string; undo?: Undo } | null>(null);
    const toast: Toast = useCallback((message, undo) => setShown({ message, undo }), []);
    const hide = useCallback(() => setShown(null), []);

    useEffect(() => {
        const timer = shown && setTimeout(hide, SHOWN_MS);
        return () => clearTimeout(timer ?? undefined);
    }, [shown, hide]);

    const undo = (): void => {
        hide();
        shown?.undo?.().catch((error: unknown) => toast(describeFailure(error)));
    };

    return (
        <ToastContext value={toast}>
            <HideContext value={hide}>{children}</HideContext>
            {shown && (
                <Row
                    role="status"
                    aria-live="polite"
                    style={[styles.toast, { bottom, backgroundColor: colors.inverseSurface }]}
                >
                    <Fill style={styles.message}>
                        <Text kind="hint" color={colors.inverseOnSurface}>
                            {shown.message}
                        </Text>
                    </Fill>
                    {shown.undo && (
                        <Touchable onPress={undo} style={styles.undo}>
                            <Text kind="label" color={colors.inversePrimary}>
                                {t("action.undo")}
                            </Text>
                        </Touchable>
                    )}
                </Row>
            )}
        </ToastContext>
    );
};

const styles = StyleSheet.create({
    toast: { position: "absolute", left: GUTTER, right: GUTTER, minHeight: TOUCH_TARGET, borderRadius: 12 },
    message: { paddingHorizontal: GUTTER, paddingVertical: 8 },
    undo: { paddingHorizontal: GUTTER },
});
