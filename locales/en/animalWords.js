export default {
  cow: "Moo!",
  sheep: "Baa!",
  duck: "Quack!",
  cat: "Miaow!",
  dog: "Woof!",
  pig: "Oink!",
  horse: "Neigh!",
  rooster: "Cock-a-doodle-doo!",
  owl: "Twit-twoo!",
  frog: "Ribbit!",
};
