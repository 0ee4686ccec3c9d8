import { centred, makeStyles, radius, TARGET } from "../../theme/index.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

export default function IconButton({ icon, tone = "ink", raised, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, raised && styles.raised]} {...props}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  button: { ...centred, width: TARGET, height: TARGET, borderRadius: radius.md },
  raised: { backgroundColor: palette.card, boxShadow: palette.shadow },
}));
