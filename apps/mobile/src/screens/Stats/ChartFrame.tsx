import { useState } from "react";
import type React from "react";
import { StyleSheet, View } from "react-native";

const CHART_HEIGHT = 120;
/** Room above the tallest value. */
export const HEADROOM = 1.1;

/** No axes: the figures stand in the labels and the table beside each chart. */
export const BARE_CHART = {
    height: CHART_HEIGHT,
    hideRules: true,
    hideYAxisText: true,
    yAxisLabelWidth: 0,
    yAxisThickness: 0,
    xAxisLabelsHeight: 0,
    endSpacing: 0,
    disableScroll: true,
} as const;

/** Measures the width, which the charts cannot do. They are for the eye only. */
export const ChartFrame: React.FC<{ children: (width: number) => React.ReactNode }> = ({ children }) => {
    const [width, setWidth] = useState(0);
    return (
        <View
            aria-hidden
            style={styles.frame}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            {...{ inert: true }}
        >
            {width > 0 && children(width)}
        </View>
    );
};

const styles = StyleSheet.create({ frame: { height: CHART_HEIGHT + 16, overflow: "hidden", pointerEvents: "none" } });
