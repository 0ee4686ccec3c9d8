import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Opens the player on a scene, by id. */
export default function usePlay() {
  const navigation = useNavigation();
  return useCallback((sceneId) => navigation.navigate("Player", { sceneId }), [navigation]);
}
