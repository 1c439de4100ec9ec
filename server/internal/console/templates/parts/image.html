{{/* Takes the page's .Form; see imagefield.go. The byte limit is images.MaxBytes. */}}
{{define "imageField"}}
{{template "input" field . "image" "image.label" | type "file" | accept "image/jpeg,image/png,image/webp" | maxBytes 10485760 | hint (t "image.hint")}}
{{$imageID := .Values.Get "imageId"}}
<input type="hidden" name="imageId" value="{{$imageID}}">
{{if $imageID}}
<div class="row">
  <img class="image-thumbnail" src="/images/{{$imageID}}" alt="{{t "image.current"}}">
  {{template "checkbox" field . "removeImage" "image.remove"}}
</div>
{{end}}
{{end}}
