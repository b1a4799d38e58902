import { listedCategories } from "@couple-expenses/core";
import { t } from "@couple-expenses/translations";
import type React from "react";
import { StyleSheet, View } from "react-native";
import { CategoryBadge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card, Section } from "../../components/Layout";
import { ListRow } from "../../components/ListRow";
import { Screen } from "../../components/Screen";
import { SplitBar } from "../../components/Shares";
import { useLedger, useNames } from "../../hooks/store";
import type { ScreenProps } from "../../navigation/routes";
import { percentsOf } from "../../wording";

export const CategoriesScreen: React.FC<ScreenProps<"Categories">> = ({ navigation }) => {
    const names = useNames();
    const categories = listedCategories(useLedger());
    const groups = [
        {
            title: t("categories.order", { nameA: names.A, nameB: names.B }),
            members: categories.filter(({ archived }) => !archived),
        },
        { title: t("categories.archived"), members: categories.filter(({ archived }) => archived) },
    ];
    return (
        <Screen
            title={t("categories.title")}
            footer={
                <Button
                    icon="add"
                    label={t("categories.add")}
                    onPress={() => navigation.navigate("CategorySheet", {})}
                />
            }
        >
            {groups
                .filter(({ members }) => members.length > 0)
                .map(({ title, members }) => (
                    <Section key={title} title={title}>
                        <Card>
                            {members.map((category) => (
                                <ListRow
                                    key={category.id}
                                    title={category.name}
                                    figure={t("categories.split", percentsOf(category.shareA))}
                                    leading={<CategoryBadge category={category} />}
                                    onPress={() => navigation.navigate("CategorySheet", { editId: category.id })}
                                >
                                    <View style={styles.bar}>
                                        <SplitBar shareA={category.shareA} />
                                    </View>
                                </ListRow>
                            ))}
                        </Card>
                    </Section>
                ))}
        </Screen>
    );
};

const styles = StyleSheet.create({ bar: { paddingTop: 6 } });
