"""Writes SmolLM3's safetensors as a 16-bit GGUF file: convert.py FOLDER OUTPUT"""

import json
import struct
import sys
from pathlib import Path

import gguf
import numpy as np

folder, output = Path(sys.argv[1]), sys.argv[2]
config = json.loads((folder / "config.json").read_text())
heads = config["num_attention_heads"]

writer = gguf.GGUFWriter(output, "smollm3", use_temp_file=True)
writer.add_block_count(config["num_hidden_layers"])
writer.add_context_length(config["max_position_embeddings"])
writer.add_embedding_length(config["hidden_size"])
writer.add_feed_forward_length(config["intermediate_size"])
writer.add_head_count(heads)
writer.add_head_count_kv(config["num_key_value_heads"])
writer.add_layer_norm_rms_eps(config["rms_norm_eps"])
writer.add_rope_freq_base(config["rope_theta"])
writer.add_rope_dimension_count(config["hidden_size"] // heads)

tokenizer = json.loads((folder / "tokenizer.json").read_text())
added = tokenizer["added_tokens"]
vocabulary = tokenizer["model"]["vocab"] | {token["content"]: token["id"] for token in added}
kinds = {
    token["content"]: gguf.TokenType.CONTROL if token["special"] else gguf.TokenType.USER_DEFINED
    for token in added
}
tokens = sorted(vocabulary, key=vocabulary.get)
writer.add_tokenizer_model("gpt2")
writer.add_tokenizer_pre("smaug-bpe")
writer.add_token_list(tokens)
writer.add_token_types([kinds.get(token, gguf.TokenType.NORMAL) for token in tokens])
gguf.SpecialVocab(folder, load_merges=True).add_to_gguf(writer)
writer.add_add_bos_token(False)

names = gguf.get_tensor_name_map(gguf.MODEL_ARCH.SMOLLM3, config["num_hidden_layers"])
ROTATED = {"q_proj": heads, "k_proj": config["num_key_value_heads"]}


def tensors(path):
    weights = np.memmap(path, mode="r")
    (header_length,) = struct.unpack("<Q", weights[:8])
    header = json.loads(bytes(weights[8 : 8 + header_length]))
    header.pop("__metadata__", None)
    for name, entry in header.items():
        start, end = (8 + header_length + offset for offset in entry["data_offsets"])
        tensor = gguf.dequantize(weights[start:end], gguf.GGMLQuantizationType[entry["dtype"]])
        yield name, tensor.reshape(entry["shape"])


for path in sorted(folder.glob("*.safetensors")):
    for name, tensor in tensors(path):
        # llama.cpp rotates neighbouring pairs, where these weights are laid out in halves.
        if count := ROTATED.get(name.split(".")[-2]):
            tensor = tensor.reshape(count, 2, -1, tensor.shape[1]).swapaxes(1, 2).reshape(tensor.shape)
        target = names.get_name(name, try_suffixes=[".weight"])
        writer.add_tensor(target, tensor.astype(np.float16 if tensor.ndim == 2 else np.float32))

writer.write_header_to_file()
writer.write_kv_data_to_file()
writer.write_tensors_to_file()
writer.close()
